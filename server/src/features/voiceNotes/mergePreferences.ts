import {
  preferencesSchema,
  removeDuplicateLabels,
  type Preferences,
} from '@porchnote/contracts';
import {ApiError} from '../../errors';

function splitLines(text = ''): string[] {
  return text.split('\n').filter(line => line.trim());
}

/** A mentioned budget, bedroom count or timeline replaces the stored one; areas and lines of `other` are added. */
export function mergePreferences(
  stored: Preferences,
  extracted: Preferences,
): Preferences {
  const areas = [...(stored.areas ?? []), ...(extracted.areas ?? [])];
  const otherLines = [stored.other, extracted.other].flatMap(splitLines);
  const merged = preferencesSchema.safeParse({
    budget: extracted.budget || stored.budget,
    areas: areas.length > 0 ? removeDuplicateLabels(areas) : undefined,
    bedrooms: extracted.bedrooms || stored.bedrooms,
    timeline: extracted.timeline || stored.timeline,
    other: extracted.other
      ? removeDuplicateLabels(otherLines).join('\n')
      : stored.other,
  });
  if (!merged.success) {
    throw new ApiError(
      'invalid_request',
      "extracted and the contact's preferences together exceed a field's limit",
      Object.fromEntries(
        merged.error.issues.map(({path, message}) => [
          `extracted.${path.join('.')}`,
          message,
        ]),
      ),
    );
  }
  return merged.data;
}
