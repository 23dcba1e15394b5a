export interface DetailsTables {
  held_email_addresses: {
    customer_id: string;
    /** Lower case. */
    email: string;
    /** When the server learned that the address was replaced or removed; null while current. */
    replaced_at: Date | null;
  };
}
