import type { ConcessionCard } from '@bluewren/contract/concessionCards';
import { formatCrn } from '@bluewren/contract/crn';
import { addDays, addMonths, type CalendarDate } from '@bluewren/contract/dates';
import { defineFamilyRecord, type Family } from '../family';
import type { AgencyFeature } from '../feature';

/** The last day of the month that is `monthOffset` months from `date`. */
function getMonthEnd(date: CalendarDate, monthOffset: number): CalendarDate {
  return addDays(addMonths(`${date.slice(0, 7)}-01`, monthOffset + 1), -1);
}

function createSeedCards(family: Family): ConcessionCard[] {
  const createCard = (id: string, cardType: string, monthOffset: number): ConcessionCard => ({
    id,
    cardType,
    cardNumber: formatCrn(family.crn),
    holders: [family.profile.name, ...family.childNames],
    expiry: getMonthEnd(family.createdOn, monthOffset),
  });
  switch (family.template) {
    case 'empty':
      return [];
    case 'managed':
      return [createCard('pensioner', 'Pensioner Concession Card', 17)];
    default:
      return [
        createCard('pensioner', 'Pensioner Concession Card', -3),
        createCard('health-care', 'Health Care Card', 5),
      ];
  }
}

const getCards = defineFamilyRecord('cards', createSeedCards);

export const cardsFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/cards', async ({ family }) => ({ items: getCards(family) }));
  },
};
