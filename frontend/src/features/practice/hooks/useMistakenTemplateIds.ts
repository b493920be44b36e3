import { useHistoryQuery } from '../../attempts/hooks/useHistoryQuery';
import { listMistakenTemplateIds } from '../mistakeQueries';

export function useMistakenTemplateIds(): string[] {
  return useHistoryQuery(['mistaken-templates'], listMistakenTemplateIds).data ?? [];
}
