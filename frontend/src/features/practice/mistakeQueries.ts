import type { SqlReader } from '../../services/database';

/** Returns the IDs of the templates whose latest answer was wrong, most recent first. */
export async function listMistakenTemplateIds(
  reader: SqlReader,
  ownerId: string
): Promise<string[]> {
  // The recursion seeks from one template ID to the next, where GROUP BY would read every answer.
  const rows = await reader.getAllAsync<{ templateId: string }>(
    `WITH RECURSIVE templates (id) AS (
       SELECT min(template_id) FROM answers WHERE owner_id = ?1
       UNION ALL
       SELECT (SELECT min(template_id) FROM answers WHERE owner_id = ?1 AND template_id > templates.id)
       FROM templates WHERE id IS NOT NULL
     )
     SELECT latest.template_id AS templateId
     FROM templates JOIN answers AS latest ON latest.rowid = (
       SELECT rowid FROM answers WHERE owner_id = ?1 AND template_id = templates.id
       ORDER BY recorded_at DESC, rowid DESC LIMIT 1)
     WHERE NOT latest.correct
     ORDER BY latest.recorded_at DESC`,
    [ownerId]
  );
  return rows.map(row => row.templateId);
}
