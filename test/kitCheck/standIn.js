// The machine stand-in as a program, for seeing what a passing check looks like.

import { pairStandIn } from './pairStandIn.js';

await pairStandIn({ base: process.env.BASE, code: process.env.CODE });
