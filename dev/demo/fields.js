import { polygonOf } from '../../test/emulator/plots.js';

const field = (name, ...rings) => ({ field: { id: name, name }, geojson: polygonOf(...rings) });

// Corners in metres east and north of the yard.
// prettier-ignore
export const FIELDS = {
  pond: field(
    'Pond Field',
    [[30, 25], [190, 12], [372, 30], [396, 140], [352, 236], [268, 282], [150, 262], [96, 214], [22, 196]],
    [[214, 168], [236, 154], [266, 160], [282, 184], [270, 208], [240, 214], [218, 196]],
  ),
  long: field('Long Acre', [[34, -20], [196, -30], [560, -4], [588, -96], [540, -212], [300, -236], [52, -198]]),
  mill: field('Mill Corner', [[-28, 30], [-36, 322], [-150, 340], [-176, 196], [-338, 182], [-352, 70], [-290, 18]]),
  paddock: field('Home Paddock', [[-26, -22], [-196, -28], [-232, -92], [-184, -164], [-18, -148]]),
  dyke: field('Dyke Strip', [[14, 226], [84, 242], [140, 290], [272, 310], [262, 384], [118, 372], [4, 344]]),
};
