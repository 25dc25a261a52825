import { seededRandom } from "./random";

/** A simulated instrument's firmware: a line that names it, then filler. */
export function firmwareImage(model: string, version: string, sizeBytes = 6000): Uint8Array {
  const random = seededRandom(sizeBytes);
  const image = Uint8Array.from({ length: sizeBytes }, () => random() * 256);
  image.set(new TextEncoder().encode(`${model}\t${version}\n`));
  return image;
}

/** Null if the image is not for this model. */
export function versionInImage(image: Uint8Array, model: string): string | null {
  const [imageModel, version] = new TextDecoder().decode(image.subarray(0, 64)).split(/[\t\n]/);
  return imageModel === model && version ? version : null;
}
