import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

const GAP = 16;
const BACKGROUND_RGBA = Buffer.from([128, 128, 128, 255]);

/** Saves rows of PNG images as one image. Every row holds images of the same sizes. */
export async function saveOverviewImage(imageRows: Buffer[][], filePath: string) {
  const rows = imageRows.map(row =>
    row.map(image => PNG.sync.read(image)).sort((first, second) => first.width - second.width)
  );
  const width = rows[0].reduce((sum, image) => sum + image.width + GAP, GAP);
  const rowHeight = Math.max(...rows[0].map(image => image.height)) + GAP;
  const overview = new PNG({ width, height: GAP + rows.length * rowHeight });
  overview.data.fill(BACKGROUND_RGBA);

  for (const [rowIndex, row] of rows.entries()) {
    let left = GAP;
    for (const image of row) {
      PNG.bitblt(
        image,
        overview,
        0,
        0,
        image.width,
        image.height,
        left,
        GAP + rowIndex * rowHeight
      );
      left += image.width + GAP;
    }
  }
  await writeFile(filePath, PNG.sync.write(overview));
}
