import {z} from 'zod';

const nativeErrorSchema = z.object({code: z.string(), message: z.string()});

/** A native module's rejection is not always an Error instance on iOS. */
export function parseNativeError(
  error: unknown,
): z.infer<typeof nativeErrorSchema> | undefined {
  return nativeErrorSchema.safeParse(error).data;
}

/** Resolves `fallback` when `operation` rejects with `code`. */
export async function catchErrorCode<Result>(
  operation: Promise<Result>,
  code: string,
  fallback: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (parseNativeError(error)?.code === code) {
      return fallback;
    }
    throw error;
  }
}
