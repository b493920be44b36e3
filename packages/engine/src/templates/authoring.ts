/** Everything that a template file imports. */
export * from '../program/builders';
export * from '../program/compositeBuilders';
export { ALL_LANGUAGES } from '../task';
export { defineTemplate } from './defineTemplate';
export { isSorted, sortAscending } from './sorting';

export const LANGUAGES_WITHOUT_PASCAL = ['py', 'cpp', 'java'] as const;
