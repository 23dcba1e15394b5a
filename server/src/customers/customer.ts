import type { Generated } from 'kysely';

export interface Customer {
  id: string;
  crn: string;
}

export interface CustomerTables {
  customers: { id: Generated<string>; crn: string; created_at: Date };
}
