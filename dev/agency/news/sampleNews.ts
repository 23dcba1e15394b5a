import { addDays, type CalendarDate } from '@bluewren/contract/dates';
import type { NewsItem } from '@bluewren/contract/news';

interface SampleArticle extends Pick<NewsItem, 'id' | 'title' | 'link'> {
  ageDays: number;
  lines: string[];
}

const sampleArticles: SampleArticle[] = [
  {
    id: 'income-changes',
    title: 'Working more hours? Update your estimate',
    link: 'income-estimate',
    ageDays: 2,
    lines: [
      'A few minutes now can save you from a debt at the end of the financial year.',
      'We work out your family payments from the income you expect to earn. After 30 June, we compare that estimate with what you really earned. If the estimate was too low, you may have to pay some money back.',
      '## When to update it',
      '- You or your partner start or stop a job.',
      '- Your hours or your pay change.',
      '- You get a lump sum, such as a bonus or a payout for leave.',
      '## If your income goes up and down',
      'Add what you have earned since 1 July to what you expect to earn by 30 June. If you’re not sure, choose the higher figure. If we paid you too little, we pay you the difference after the year ends.',
    ],
  },
  {
    id: 'scam-texts',
    title: 'How to spot a scam text',
    link: null,
    ageDays: 6,
    lines: [
      'Scammers are sending texts about a “family bonus”. There is no such payment.',
      '## Signs of a scam',
      '- It asks you to open a link or scan a code.',
      '- It says that your payment will stop unless you act today.',
      '- It asks for your password, your PIN or a fee.',
      'We never do any of these things. When we need something from you, there is a message or letter in your Inbox in this app.',
      '## If you have already replied',
      'You’re not in trouble. Change your online services password, check that your bank details are still yours, and tell your bank.',
    ],
  },
  {
    id: 'holiday-care',
    title: 'Help with the cost of school holiday care',
    link: 'child-care',
    ageDays: 13,
    lines: [
      'You can claim child care benefit for holiday programs, as long as the care is approved.',
      'Ask the provider before you book. Once they have enrolled your child, they appear under Child care in this app, marked as approved or registered.',
      '## What you need to claim',
      '- The first and last day of the care.',
      '- The total fees that you paid.',
      'Claim after the care has ended, and keep your receipts in case we ask for them.',
    ],
  },
  {
    id: 'moving-house',
    title: 'Moving house or paying more rent?',
    link: 'my-details',
    ageDays: 24,
    lines: [
      'Tell us within 14 days. If your rent has gone up, you may get more Rent Assistance.',
      'You can change your address and your rent under My details. We may then ask for your lease, which you can photograph and send from this app.',
      '## If you’re staying with family or friends',
      'Money that you pay for board can count too. Choose board as your type of accommodation and tell us what you pay each fortnight.',
    ],
  },
  {
    id: 'advance-payments',
    title: 'A big bill coming up? How an advance works',
    link: 'advance',
    ageDays: 38,
    lines: [
      'An advance is part of your future payments, paid early. It has no interest and no fees.',
      'You pay it back over about 6 months, so your regular payment is smaller during that time. For example, a $500 advance lowers it by $38.50 a fortnight.',
      '## Before you apply',
      '- Check that you can manage on the smaller payment.',
      '- Ask for only what you need. You can have one advance at a time.',
      '- Ask the company that sent the bill whether you can pay it in parts.',
    ],
  },
  {
    id: 'new-baby',
    title: 'New baby? Finish your claim from home',
    link: 'newborn',
    ageDays: 55,
    lines: [
      'You don’t need to bring your newborn to a service centre. Send proof of birth from your phone.',
      'The hospital or your midwife gives you a signed form after the birth. Lay it flat in good light and take a photo that shows all 4 corners.',
      'You also need your baby’s name and date of birth, and the reference number of your claim. You get a receipt as soon as we have your form.',
    ],
  },
];

export function createSampleNews(today: CalendarDate): NewsItem[] {
  return sampleArticles.map(({ ageDays, lines, ...fields }) => ({
    ...fields,
    body: lines.join('\n'),
    publishedAt: `${addDays(today, -ageDays)}T00:00:00.000Z`,
  }));
}
