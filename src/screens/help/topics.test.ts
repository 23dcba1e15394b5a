import { expect, test } from 'vitest';
import { createI18n } from '../../i18n/createI18n';
import type { LanguageCode } from '../../i18n/languages';
import { searchAnswers } from '../../services/help/searchAnswers';
import { listTopics, type TopicId } from './topics';

function findTopicIds(languageCode: LanguageCode, searchText: string): TopicId[] {
  return searchAnswers(listTopics(createI18n(languageCode).t), searchText).map(({ id }) => id);
}

test.each<[LanguageCode, string, TopicId]>([
  ['en', 'FORGOT PIN', 'forgotPin'],
  ['en', 'crn', 'findCrn'],
  ['en', 'my payments have not arrived', 'paymentMissing'],
  ['en', 'notif', 'noNotifications'],
  ['en', 'is this a scam?', 'unknownChange'],
  ['en', "can't claim childcare", 'childCareClaim'],
  ['ar', 'نسيت كلمه المرور', 'forgotPassword'],
  ['ar', 'الاشعارات', 'noNotifications'],
  ['zh', '忘记密码怎么办', 'forgotPassword'],
  ['zh', 'concession card', 'cardExpired'],
  ['zh', 'ＰＩＮ', 'forgotPin'],
  ['vi', 'quên mật khẩu', 'forgotPassword'],
  ['vi', 'mat dien thoai', 'lostPhone'],
])('in %s, %j finds %s first', (languageCode, searchText, expectedId) => {
  expect(findTopicIds(languageCode, searchText)[0]).toBe(expectedId);
});

test.each(['zebra', '.*', '('])('%j finds nothing', (searchText) => {
  expect(findTopicIds('en', searchText)).toEqual([]);
});
