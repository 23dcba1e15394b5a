import { getAgencyDate, type Family, type FamilyProfile, type FamilyTemplate } from './family';

interface SampleFamily {
  crn: string;
  summary: string;
  profile: FamilyProfile;
  childNames: string[];
}

export const SAMPLE_PASSWORD = 'wren-sample-1';

export const sampleFamilies: Record<FamilyTemplate, SampleFamily> = {
  typical: {
    crn: '123456789T',
    summary: 'Partnered, two children, a debt',
    profile: {
      name: 'Alex Sample',
      preferredName: 'Alex',
      partnerName: 'Sam Sample',
      email: 'alex@example.com',
    },
    childNames: ['Mia Sample', 'Noah Sample'],
  },
  managed: {
    crn: '307111942H',
    summary: 'Single, income-managed',
    profile: {
      name: 'Linh Nguyễn',
      preferredName: 'Linh',
      partnerName: null,
      email: 'linh@example.com',
    },
    childNames: ['An Nguyễn'],
  },
  empty: {
    crn: '000000000X',
    summary: 'Registered, no records',
    profile: {
      name: 'Jo O’Brien',
      preferredName: 'Jo',
      partnerName: null,
      email: 'jo@example.com',
    },
    childNames: [],
  },
  long: {
    crn: '000000001T',
    summary: '10,000 payments, 500 letters',
    profile: {
      name: 'Anastasia Papadopoulos-Fitzgerald',
      preferredName: 'Anastasia',
      partnerName: '李明',
      email: 'anastasia@example.com',
    },
    childNames: ['Konstantinos Papadopoulos-Fitzgerald', 'Evangelia Papadopoulos-Fitzgerald'],
  },
};

export function createFamily(template: FamilyTemplate, crn: string, password: string): Family {
  const { profile, childNames } = structuredClone(sampleFamilies[template]);
  return {
    crn,
    password,
    template,
    createdOn: getAgencyDate(),
    profile,
    childNames,
    faultMode: 'none',
    records: {},
    jobs: [],
  };
}
