export type GearParams = { GearImport: { tripId: string } };
