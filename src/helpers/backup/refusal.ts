/** Why a file cannot be used or made, in words for the person. */
export class Refusal extends Error {}

const LARGEST_MB = 200;

export const checkSize = (bytes: number): void => {
  if (bytes > LARGEST_MB * 1024 * 1024)
    throw new Refusal(
      `The file is too large: a backup holds up to ${LARGEST_MB} MB.`,
    );
};
