import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import type { FormField } from '@/lib/forms/types';

/** Adds a one-section version of a demo template. `fields` cannot have camelCase properties. */
export async function publishVersion(
  organisation: TestOrganisation,
  externalId: string,
  fields: FormField[],
): Promise<void> {
  await organisation.executeSql(
    `WITH template AS (
       UPDATE form_templates SET version = version + 1 WHERE external_id = :externalId RETURNING *
     )
     INSERT INTO form_template_versions
       (org_id, id, template_id, version, name, kind, schema, published_at)
     SELECT org_id, gen_random_uuid(), id, version, name, kind, CAST(:schema AS jsonb), now()
     FROM template`,
    { externalId, schema: JSON.stringify({ sections: [{ id: 'main', title: 'Main', fields }] }) },
  );
}

export function buildTextFields(fieldCount: number): FormField[] {
  return Array.from({ length: fieldCount }, (_, index) => ({
    id: `q${index + 1}`,
    type: 'text',
    label: `Question ${index + 1}`,
    required: true,
  }));
}
