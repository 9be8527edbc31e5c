/** Degrees on the Moon. East is to the right, as seen from the north. */
export type SurfacePoint = readonly [east: number, north: number];

/** The radius is in degrees too. One degree is about 30 km. */
export type Patch = readonly [east: number, north: number, radius: number];

/** Approximate shores. All run clockwise, so that seas which overlap merge. */
// prettier-ignore
export const SEAS: Record<string, readonly SurfacePoint[]> = {
  imbrium: [[-9, 48], [-2, 45], [2, 41], [5, 37], [6, 31], [1, 27], [-3, 23.5], [-8, 19.5], [-13, 15.5], [-18, 15], [-24, 17], [-30, 15], [-37, 22], [-39, 29], [-37, 35], [-33, 40], [-36.5, 43], [-36, 46.5], [-31, 48], [-26, 45.5], [-22, 47.5], [-15, 48.5]],
  serenitatis: [[7, 29], [10, 34], [14, 37.5], [20, 37.5], [25, 35], [28, 30], [30, 25], [29.5, 20], [26, 16.5], [21, 15.5], [16, 17.5], [12, 21], [8, 25]],
  tranquillitatis: [[19, 12], [23, 15], [27, 19.5], [32, 17.5], [36, 17], [38, 21], [40.5, 17], [41, 12], [45, 9], [47, 2], [39, 2], [35, 1.5], [30, 0], [29.5, -4], [28, -9], [24.5, -6], [23.5, -1], [20, 2], [18, 7]],
  crisium: [[50.5, 15], [51, 19], [54, 23], [60, 24.5], [66, 22], [69, 17], [67, 12], [61, 10], [55, 11]],
  fecunditatis: [[43, 1], [45, 5], [52, 3], [57, 1], [60, -3], [57, -8], [58, -14], [56, -20], [52, -22], [49, -17], [47, -12], [43, -8], [41, -4]],
  nectaris: [[30, -14], [29.5, -9], [35, -10.5], [38.5, -12], [39.5, -16], [37, -20], [33, -21.5], [30.5, -18]],
  nubium: [[-7, -17], [-6, -22], [-9, -27], [-14, -29], [-20, -28], [-25, -26], [-28, -21], [-25, -15], [-19, -13], [-14, -11], [-9, -13]],
  humorum: [[-45, -23], [-43, -19.5], [-38, -19], [-34, -18], [-32, -23], [-33.5, -28], [-38, -31], [-43, -29]],
  cognitum: [[-30, -7], [-25, -3], [-19, -4], [-17.5, -9], [-18, -15], [-25, -17], [-31, -20], [-35, -15], [-29, -12]],
  procellarum: [[-57, 51], [-47, 51], [-43, 45], [-43, 38], [-38, 31], [-34, 22], [-29, 16], [-28, 9], [-26, 2], [-28, -4], [-31, -9], [-33, -16], [-39, -13], [-44, -11], [-50, -9], [-55, -6], [-61, -1], [-65, 6], [-71, 13], [-74, 22], [-73, 32], [-67, 42]],
  insularum: [[-31, 9], [-30, 14], [-25, 13], [-18, 14], [-13, 18], [-12, 6], [-9, 0], [-8, -6], [-9, -14], [-15, -13], [-14.5, -5], [-17, -2], [-21, -6], [-30, -5]],
  aestuum: [[-15, 10], [-11, 13], [-7, 15], [-4, 13], [-4, 9], [-7, 5], [-12, 5]],
  vaporum: [[-1, 12], [2, 15.5], [6, 18.5], [8.5, 14], [12, 11], [9, 8], [5, 9], [1, 9.5]],
};

/** Thinner lava, dusted over by later impacts. */
// prettier-ignore
export const PALE_SEAS: Record<string, readonly SurfacePoint[]> = {
  medii: [[-5, 1], [-2, 4], [3, 5], [5, 2], [2, -0.5], [-3, -1.5]],
  frigoris: [[-48, 51], [-44, 57], [-31, 60], [-17, 62], [-3, 60.5], [10, 60], [23, 59], [34, 56], [38, 51], [30, 48], [22, 53], [12, 52], [2, 54], [-9, 56], [-21, 55], [-33, 54], [-42, 50]],
  somniorum: [[24, 37], [27, 41], [33, 41], [38, 38], [36, 34], [31, 35]],
  epidemiarum: [[-31, -31], [-26, -29], [-23, -31], [-27, -34]],
  marginis: [[81, 17], [88, 18], [88, 9], [81, 10]],
  smythii: [[80, 2], [88, 4], [88, -7], [81, -6]],
  australe: [[72, -40], [86, -35], [86, -52], [72, -50]],
};

/** The darkest lava: deeper tones within the seas, and flooded craters. */
export const DARK_PATCHES: Record<string, Patch> = {
  westTranquillitatis: [26, 9, 7],
  eastTranquillitatis: [35, 9, 6.5],
  southSerenitatis: [27, 19.5, 3],
  crisium: [59, 16.5, 6],
  fecunditatis: [52, -3, 5],
  westImbrium: [-24, 36, 7],
  northImbrium: [-16, 42, 5],
  northProcellarum: [-58, 30, 7],
  westProcellarum: [-55, 13, 9],
  southProcellarum: [-45, -2, 6.5],
  insularum: [-28, -1, 4],
  cognitum: [-23, -11, 4],
  humorum: [-39, -24.5, 5],
  nubium: [-15, -22, 5.5],
  aestuum: [-7, 7.5, 3],
  vaporum: [4, 12.5, 3],
  plato: [-9.4, 51.6, 1.9],
  grimaldi: [-68.6, -5.2, 3.2],
  endymion: [56.5, 53.6, 2.1],
  schickard: [-55, -44.4, 2.8],
  undarum: [69, 7, 2.6],
  spumans: [65, 1, 2],
};

/** Older, greyer ground, against which the rays stand out. */
export const GREY_UPLANDS: Record<string, Patch> = {
  centre: [2, 8, 17],
  fraMauro: [-20, -4, 22],
  alpes: [-4, 43, 14],
  jura: [-38, 44, 11],
  taurus: [38, 27, 14],
  pyrenaeus: [39, -7, 12],
  southernHighlands: [-6, -40, 34],
};

/** Young craters, each as wide as the pale ground around it. */
export const BRIGHT_CRATERS: Record<string, Patch> = {
  tycho: [-11.4, -43.3, 3],
  copernicus: [-20.1, 9.6, 3.1],
  kepler: [-38, 8.1, 1.9],
  aristarchus: [-47.4, 23.7, 1.9],
  proclus: [46.8, 16.1, 1.4],
  menelaus: [16, 16.3, 1],
  manilius: [9.1, 14.5, 1],
  langrenus: [61, -8.9, 2.4],
  stevinus: [54, -32.5, 2.6],
  byrgius: [-64, -24.6, 2.2],
  aristillus: [1.2, 33.9, 1],
  timocharis: [-13.1, 26.7, 0.7],
  pytheas: [-20.6, 20.5, 0.6],
  bullialdus: [-22.2, -20.7, 0.9],
  plinius: [23.7, 15.4, 0.7],
};

/** Each radius is the reach of the longest ray. */
export const RAY_SYSTEMS: Record<string, Patch> = {
  tycho: [-11.4, -43.3, 46],
  copernicus: [-20.1, 9.6, 17],
  kepler: [-38, 8.1, 10],
  stevinus: [54, -32.5, 16],
};

/** Craters whose walls cast a shadow when the Sun is low. */
// prettier-ignore
export const DEEP_CRATERS: Record<string, Patch> = {
  clavius: [-14.4, -58.4, 3.7], tycho: [-11.4, -43.3, 1.5], maginus: [-6.2, -50, 2.6],
  longomontanus: [-21.7, -49.5, 2.4], stofler: [6, -41.1, 2.1], maurolycus: [14, -41.8, 1.9],
  walther: [0.7, -33, 2.2], purbach: [-1.9, -25.5, 1.9], arzachel: [-1.9, -18.2, 1.6],
  alphonsus: [-2.8, -13.4, 1.8], ptolemaeus: [-1.8, -9.2, 2.4], albategnius: [4.1, -11.2, 2.1],
  theophilus: [26.4, -11.4, 1.7], cyrillus: [24, -13.2, 1.6], catharina: [23.6, -18, 1.6],
  piccolomini: [32.2, -29.7, 1.5], petavius: [60.4, -25.3, 2.9], langrenus: [61, -8.9, 2.2],
  janssen: [41, -45, 3], cleomedes: [55.5, 27.7, 2.1], atlas: [44.4, 46.7, 1.4],
  hercules: [39.1, 46.7, 1.1], posidonius: [29.9, 31.8, 1.6], aristoteles: [17.4, 50.2, 1.4],
  eudoxus: [16.3, 44.3, 1.1], archimedes: [-4, 29.7, 1.4], plato: [-9.4, 51.6, 1.7],
  eratosthenes: [-11.3, 14.5, 1], copernicus: [-20.1, 9.6, 1.6], bullialdus: [-22.2, -20.7, 1],
  gassendi: [-39.9, -17.5, 1.8], schickard: [-55, -44.4, 3.5], moretus: [-5.5, -70.6, 1.9],
};
