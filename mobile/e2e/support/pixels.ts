import sharp from 'sharp';

/** How many of a picture's pixels pass the test, and their mean position as shares of its size. */
export async function findPixels(picture, passes) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  let [count, x, y] = [0, 0, 0];
  for (let index = 0; index < width * height; index++) {
    if (passes(data[index * 3], data[index * 3 + 1], data[index * 3 + 2])) {
      count++;
      x += index % width;
      y += index / width;
    }
  }
  return {
    share: count / (width * height),
    x: x / count / width,
    y: y / count / height,
  };
}
