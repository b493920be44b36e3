import { TEMPLATES } from '@dry-run/engine';

import type { SqlReader } from '../../services/database';

/** Returns the IDs of this version's templates whose latest answer was wrong, newest first. */
export async function listMistakenTemplateIds(
  reader: SqlReader,
  ownerId: string
): Promise<string[]> {
  const rows = await reader.getAllAsync<{ templateId: string }>(
    `SELECT latest.template_id AS templateId
     FROM json_each(?2) AS templates CROSS JOIN answers AS latest ON latest.rowid = (
       SELECT rowid FROM answers WHERE owner_id = ?1 AND template_id = templates.value
       ORDER BY recorded_at DESC, rowid DESC LIMIT 1)
     WHERE NOT latest.correct
     ORDER BY latest.recorded_at DESC`,
    [ownerId, JSON.stringify(TEMPLATES.map(template => template.id))]
  );
  return rows.map(row => row.templateId);
}
