export interface PhoneLine {
  id: string;
  name: string;
  /** Digits in groups, such as "1800 160 401". */
  number: string;
  hours: string | null;
}

export interface AgencyContacts {
  phoneLines: PhoneLine[];
  /** The agency's page for registering for its online services. */
  registrationUrl: string;
  passwordResetUrl: string;
}

export interface AgencyStatus {
  isAvailable: boolean;
  /** The agency's own words about an outage or planned maintenance. */
  notice: string | null;
}
