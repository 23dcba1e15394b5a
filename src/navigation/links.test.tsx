import { destinations } from './destinations';
import { findLinkedFeature, resolveLink, resolveMessageLink } from './links';

test.each(Object.entries(destinations))('resolves bluewren://%s', (featureId, destination) => {
  expect(resolveLink(`bluewren://${featureId}`)).toBe(destination);
});

test.each([
  'my-details',
  '/my-details',
  'my-details/',
  ' My details ',
  'my_details',
  'MyDetails',
  'details',
  'BLUEWREN://My-Details',
  'bluewren:///my-details',
  'bluewren://my-details?source=reminder#address',
])('reads "%s" as My details', (link) => {
  expect(findLinkedFeature(link)).toBe('my-details');
});

test.each([
  '',
  'lottery',
  'constructor',
  'https://example.com/my-details',
  'https://my-details',
  '//my-details',
  'tel:0491570006',
  'bluewren://my-details/../vault',
])('opens the message itself when its link is "%s"', (link) => {
  expect(resolveMessageLink({ messageId: 'm1', link })).toEqual({
    name: 'Message',
    params: { messageId: 'm1' },
  });
});

test('opens the message itself when it links to the list of messages', () => {
  expect(resolveMessageLink({ messageId: 'm1', link: 'messages' }).name).toBe('Message');
});

test('resolves a link to one message, keeping the case of its id', () => {
  expect(resolveLink('bluewren://messages/Ab-1')).toEqual({
    name: 'Message',
    params: { messageId: 'Ab-1' },
  });
});

test('resolves an outside address to no screen', () => {
  expect(resolveLink('https://example.com/messages/m1')).toBeUndefined();
});
