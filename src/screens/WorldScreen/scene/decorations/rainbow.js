import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { orange, red, sky, violet, yellow } = sceneColors;
const BAND_COLORS = [red, orange, yellow, '#5FD36B', sky, violet];

/** Adds a half ring of bands in the XY plane, whose outer edge lies at `radius`. */
export function addRainbowArch(batch, { radius, bandWidth }) {
  BAND_COLORS.forEach((color, band) => {
    const outerRadius = radius - band * bandWidth;
    batch.addLathe(color, {
      profile: [
        [outerRadius, 0],
        [outerRadius - bandWidth / 2, bandWidth * 0.3],
        [outerRadius - bandWidth, 0],
      ],
      startAngle: Math.PI / 2,
      arc: Math.PI,
      detail: 2,
      rotation: [Math.PI / 2, 0, 0],
    });
  });
}

/** A rainbow between two clouds. A larger `radius` keeps the width of the bands. */
export function addRainbow(assembler, { radius = 2.4 } = {}) {
  const bandWidth = 0.22;
  assembler.addMovingPart({
    isLit: false,
    addShapes(batch) {
      addRainbowArch(batch, { radius, bandWidth });
      [-1, 1].forEach(side =>
        [
          [-0.6, 0.42],
          [0, 0.6],
          [0.6, 0.42],
        ].forEach(([offset, puffRadius]) =>
          batch.addSphere(['#A9D2FA', '#F4FAFF'], {
            radius: puffRadius,
            position: [
              side * (radius - 3 * bandWidth) + offset,
              puffRadius - 0.5,
              0.2,
            ],
          }),
        ),
      );
    },
  });
}
