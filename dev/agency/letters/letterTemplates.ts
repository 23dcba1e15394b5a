import type { CalendarDate } from '@bluewren/contract/dates';
import { formatFinancialYear, getFinancialYear } from '@bluewren/contract/financialYears';
import type { Family } from '../family';
import type { LetterBlock, LetterContent } from './letterContent';

const REVIEW_RIGHTS: LetterBlock[] = [
  { heading: 'If you do not agree' },
  'You can ask us to explain this decision or to review it. A review is free. Ask within 13 weeks of the date of this letter, so that you do not miss out on any money.',
];

const CHANGE_REMINDER: LetterBlock[] = [
  { heading: 'What you must tell us' },
  'Tell us within 14 days if your income, address, relationship or the care of your children changes. You can do this in the app, under Report a change.',
];

function formatYear(date: CalendarDate): string {
  return formatFinancialYear(getFinancialYear(date));
}

export const letterTemplates = {
  debt: () => ({
    subject: 'Repaying your overpayment',
    blocks: [
      'We have compared the Family Tax Benefit we paid you with your family’s actual income. You were paid more than you were entitled to, and you need to pay the difference back.',
      { heading: 'How you will repay it' },
      {
        rows: [
          ['Taken from', 'Your Family Tax Benefit'],
          ['Each fortnight', '$24.00'],
          ['Interest', 'None'],
        ],
      },
      'If this leaves you without enough for food, rent or medicine, contact us. We can lower the amount or pause it.',
      ...REVIEW_RIGHTS,
    ],
  }),
  estimate: ({ profile }, date) => ({
    subject: 'Time to check your income estimate',
    blocks: [
      `We use your estimate of your family’s income for ${formatYear(date)} to work out your payments. If it is too low, you may be overpaid and have to pay money back.`,
      { heading: 'What you need to do' },
      `Check the estimate for you${profile.partnerName ? ` and ${profile.partnerName}` : ''}, and update it if it has changed. Include wages, overtime, business income and taxable payments from us.`,
      ...CHANGE_REMINDER,
    ],
  }),
  assessment: ({ profile, childNames }, date) => ({
    subject: `Your Family Tax Benefit for ${formatYear(date)}`,
    blocks: [
      'You will keep getting Family Tax Benefit. We worked out your rate from the details below. Please check that they are right.',
      {
        rows: [
          ['Partner', profile.partnerName ?? 'None'],
          ['Children in your care', childNames.join(', ') || 'None'],
          ['How often we pay you', 'Every fortnight'],
        ],
      },
      ...CHANGE_REMINDER,
      ...REVIEW_RIGHTS,
    ],
  }),
  concessionCard: ({ profile, childNames }) => ({
    subject: 'Your new concession card',
    blocks: [
      'We have issued you a new concession card. It gives you cheaper medicine, and may lower your power, water and transport costs.',
      { rows: [['People covered', [profile.name, ...childNames].join(', ')]] },
      'You can use the card now. Open Cards in the app and show it at the counter, even when you have no signal.',
      ...CHANGE_REMINDER,
    ],
  }),
  childCare: () => ({
    subject: 'Your Child Care Benefit assessment',
    blocks: [
      'You are eligible for Child Care Benefit for approved care. Your providers, weekly hours and benefit percentage are in the app, under Child care.',
      { heading: 'How to claim' },
      'Send us the dates of care and the fees you paid. Keep your receipts for 2 years, as we may ask to see them.',
      ...REVIEW_RIGHTS,
    ],
  }),
  incomeManagement: () => ({
    subject: 'About your payment card',
    blocks: [
      'Part of each payment goes into your income-managed account. The rest goes to your bank account as usual.',
      { heading: 'Using your card' },
      'Move money between the account and your card in the app, and use Merchants to find shops that accept it. If you lose the card, contact us straight away so that we can block it.',
      ...REVIEW_RIGHTS,
    ],
  }),
} satisfies Record<string, (family: Family, date: CalendarDate) => LetterContent>;

export type LetterTemplateName = keyof typeof letterTemplates;
