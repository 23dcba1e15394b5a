import messages from './messageCatalog.json' with { type: 'json' };

type Catalog = typeof messages;

/** `<section>.<name>` of an entry in the English message catalog. */
export type MessageKey = {
  [Section in keyof Catalog]: `${Section}.${keyof Catalog[Section] & string}`;
}[keyof Catalog];

export type MessageParams = Record<string, string | number>;

/** English validation messages. The app mounts them in i18next under `validation`. */
export const validationMessages: Catalog = messages;

const templatesByKey = new Map<string, string>(
  Object.entries(messages).flatMap(([section, entries]) =>
    Object.entries(entries).map(([name, text]): [string, string] => [`${section}.${name}`, text]),
  ),
);

export function isMessageKey(text: string): text is MessageKey {
  return templatesByKey.has(text);
}

export function formatMessage(key: MessageKey, params: MessageParams = {}): string {
  const template = templatesByKey.get(key) ?? key;
  return template.replace(/{{(\w+)}}/g, (_placeholder, name: string) => String(params[name]));
}
