import {preferencesSchema, type Preferences} from '@porchnote/contracts';
import {z} from 'zod';

/** `signal` aborts a call when the server shuts down, so that the next process can retry the job at once. */
export interface Transcriber {
  transcribeAudio(audio: File, signal: AbortSignal): Promise<string>;
  /** A field that `transcript` does not mention is absent or empty. */
  extractFields(transcript: string, signal: AbortSignal): Promise<Preferences>;
}

// The schema only constrains the output, so the prompt has to describe the fields.
const EXTRACTION_PROMPT = `The user's message is the transcript of a real estate agent's voice note about a client. Answer with a JSON object that has these fields:
- budget: the price or price range, such as "Up to $650,000"
- areas: the neighborhoods or cities, as a list
- bedrooms: the number of bedrooms, such as "3 or more"
- timeline: when the client wants to buy or move
- other: any other wish or fact that matters to the home search
Use only what the transcript says. Leave a field empty when the transcript does not mention it.`;

// It has no length limits, which llama.cpp would expand into a very large grammar.
const EXTRACTION_JSON_SCHEMA = z.toJSONSchema(
  z.object({
    budget: z.string(),
    areas: z.array(z.string()),
    bedrooms: z.string(),
    timeline: z.string(),
    other: z.string(),
  }),
);

const transcriptionSchema = z.object({text: z.string()});
const choiceSchema = z.object({message: z.object({content: z.string()})});
const completionSchema = z.object({choices: z.tuple([choiceSchema])});
const extractedSchema = preferencesSchema.extend({
  // A model may write "nothing" as [""].
  areas: z
    .array(z.string())
    .transform(areas => areas.filter(area => area.trim()))
    .pipe(preferencesSchema.shape.areas.unwrap())
    .optional(),
});

/** whisper.cpp reports errors with status 200, so a response succeeds only if its body matches `schema`. */
async function postRequest<Result>(
  variableName: string,
  url: string,
  options: RequestInit,
  schema: z.ZodType<Result>,
): Promise<Result> {
  // fetch's own timeout of 5 minutes applies.
  const response = await fetch(url, {...options, method: 'POST'});
  const body = (await response.json().catch(() => null)) as {
    error?: unknown;
  } | null;
  const result = schema.safeParse(body);
  if (!response.ok || !result.success) {
    throw new Error(
      `${variableName} answered with status ${response.status} and error ${JSON.stringify(body?.error ?? 'unexpected body')}`,
    );
  }
  return result.data;
}

function parseExtractedFields(content: string): Preferences {
  try {
    return extractedSchema.parse(JSON.parse(content));
  } catch {
    // The parser's own message quotes the content, which must not reach a log.
    throw new Error(
      'EXTRACTION_URL answered with content that is not the requested JSON',
    );
  }
}

/** Calls OpenAI-compatible servers. Without `extractionUrl`, the agent fills the fields in. */
export function createHttpTranscriber(
  transcriptionUrl: string,
  extractionUrl: string | undefined,
): Transcriber {
  return {
    async transcribeAudio(audio, signal) {
      const body = new FormData();
      body.set('file', audio);
      // Speaches requires a model and maps this alias to its own; whisper.cpp ignores it.
      body.set('model', 'whisper-1');
      body.set('response_format', 'json');
      const {text} = await postRequest(
        'TRANSCRIPTION_URL',
        transcriptionUrl,
        {body, signal},
        transcriptionSchema,
      );
      return text;
    },

    async extractFields(transcript, signal) {
      if (!extractionUrl || !transcript) {
        return {};
      }
      const options = {
        signal,
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({
          temperature: 0,
          messages: [
            {role: 'system', content: EXTRACTION_PROMPT},
            {role: 'user', content: transcript},
          ],
          response_format: {
            type: 'json_schema',
            json_schema: {name: 'preferences', schema: EXTRACTION_JSON_SCHEMA},
          },
        }),
      };
      const {choices} = await postRequest(
        'EXTRACTION_URL',
        extractionUrl,
        options,
        completionSchema,
      );
      return parseExtractedFields(choices[0].message.content);
    },
  };
}
