/** Returns the id that a record of the archive gets in the database. */
export type IdMapper = (archivedId: string) => string;

export const keepId: IdMapper = archivedId => archivedId;

/** Returns a mapper that gives each archived id one new id. */
export function createIdMapper(createId: () => string): IdMapper {
  const newIds = new Map<string, string>();
  return archivedId => {
    const newId = newIds.get(archivedId) ?? createId();
    newIds.set(archivedId, newId);
    return newId;
  };
}
