import { addDays } from '@bluewren/contract/dates';
import type { Message } from '@bluewren/contract/messages';
import type { Family, FamilyTemplate } from '../family';

interface SampleMessage extends Pick<Message, 'title' | 'body'> {
  link?: string;
  ageDays: number;
  dueInDays?: number;
  read?: boolean;
  completed?: boolean;
}

const incomeEstimateReminder: SampleMessage = {
  title: 'Check your income estimate',
  body: 'Has your family’s income changed? Updating your estimate now helps you avoid a debt at the end of the financial year.',
  link: 'income-estimate',
  ageDays: 1,
  dueInDays: 14,
};

const scamWarning: SampleMessage = {
  title: 'Watch out for scam texts',
  body: [
    'Some families have received texts that promise a bonus payment and ask them to open a link. These texts are not from us.',
    'We never send links by text, and we never ask for your password or PIN.',
    'If you have shared your details, change your online services password and check your bank account in My details.',
  ].join('\n\n'),
  ageDays: 4,
};

const contactDetailsReminder: SampleMessage = {
  title: 'Confirm your contact details',
  body: 'Check that we have your current address and mobile number, so that you don’t miss anything important.',
  link: 'my-details',
  ageDays: 45,
  dueInDays: -24,
  read: true,
  completed: true,
};

const messagesByTemplate: Record<FamilyTemplate, SampleMessage[]> = {
  typical: [
    incomeEstimateReminder,
    scamWarning,
    {
      title: 'About your repayments',
      body: 'We take $24.00 a fortnight from your payment to repay the money you owe. Tell us if you can’t afford this.',
      link: 'money-owed',
      ageDays: 12,
      read: true,
    },
    contactDetailsReminder,
  ],
  managed: [
    {
      title: 'Tell us if you don’t need to lodge a tax return',
      body: 'We need to confirm your income for last financial year before we can pay any supplement.',
      link: 'no-tax-return',
      ageDays: 2,
      dueInDays: 9,
    },
    { ...scamWarning, read: true },
  ],
  empty: [],
  long: [
    incomeEstimateReminder,
    {
      title: 'Send us your new lease so that we can keep paying you Rent Assistance',
      body: [
        'You told us that you have moved. We need a copy of your new lease to work out your Rent Assistance.',
        'Send the pages that show the address, the names of all tenants, the rent and the signatures. Clear photos are fine.',
        'If you don’t have a lease, send a rent certificate signed by your landlord.',
      ].join('\n\n'),
      link: 'upload-documents',
      ageDays: 16,
      dueInDays: -2,
    },
    scamWarning,
    ...Array.from({ length: 57 }, (_, index) => ({
      title: 'Your payment is on its way',
      body: 'It can take up to 2 business days to reach your bank account.',
      link: 'payments',
      ageDays: 23 + 14 * index,
      read: true,
    })),
  ],
};

export function createSampleMessages({ template, createdOn }: Family): Message[] {
  return messagesByTemplate[template].map(({ ageDays, dueInDays, ...fields }, index) => ({
    id: `message-${index + 1}`,
    link: null,
    sentAt: `${addDays(createdOn, -ageDays)}T00:30:00.000Z`,
    dueDate: dueInDays === undefined ? null : addDays(createdOn, dueInDays),
    completed: false,
    read: false,
    ...fields,
  }));
}
