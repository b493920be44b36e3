export * from './attribution';
export * from './limits';
export * from './rating/topicRatings';
export * from './schemas/fields';
export * from './schemas/rating';
export * from './schemas/task';
