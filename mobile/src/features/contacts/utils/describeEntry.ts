import {normalizeLine} from '@porchnote/contracts';
import {i18n} from '@shared/i18n';
import type {IndexedEntry} from './localSearch';

/** An entry without a name is titled by its first address. */
export function describeEntry({name, phones, emails}: IndexedEntry): {
  title: string;
  subtitle: string;
} {
  const [title = i18n.t('contacts.unnamedEntry'), ...details] = [
    name,
    ...phones,
    ...emails,
  ]
    .map(normalizeLine)
    .filter(Boolean);
  return {title, subtitle: details.join(' · ')};
}
