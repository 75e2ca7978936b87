import type { TextLine } from '../textLine';
import { angleBetween, facing, QUARTER_TURN, rotate } from './box';
import { decodeGlyphs } from './decode';
import { detectLines } from './detect';
import type { Models } from './models';
import { readingAngle } from './orient';
import type { Picture } from './photo';
import { mean } from './statistics';
import { cutStrip, naturalWidth } from './strip';

export async function readLines(photo: Picture, models: Models) {
  const { boxes, axis } = await detectLines(photo, models.detector);
  const angle = await readingAngle(photo, boxes, axis, models.direction);
  const lines: TextLine[] = [];
  for (const found of boxes) {
    const box = facing(found, angle);
    const glyphs = decodeGlyphs(
      await models.recogniser(
        cutStrip(
          photo,
          box,
          Math.max(16, Math.round(naturalWidth(box) * Number(process.env.STRETCH ?? 1))),
        ),
      ),
      models.alphabet,
    );
    const score = mean(glyphs.map((g) => g.score));
    if (score < 0.5) continue;
    const c = rotate({ x: box.x - photo.width / 2, y: box.y - photo.height / 2 }, -angle);
    const height = box.thickness * 0.6,
      width = box.length - box.thickness * 0.4;
    lines.push({
      text: glyphs.map((g) => g.character).join(''),
      score,
      characterScores: glyphs.map((g) => g.score),
      x: Math.round(c.x + 800 - width / 2),
      y: Math.round(c.y + 800 - height / 2),
      width: Math.round(width),
      height: Math.round(height),
      vertical: angleBetween(box.angle, angle) > QUARTER_TURN / 2,
    });
  }
  return { lines: lines.sort((a, b) => a.y - b.y), angle };
}
