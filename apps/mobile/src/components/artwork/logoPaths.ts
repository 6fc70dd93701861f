/** The logo on a 100 × 100 grid: three fence pickets, and an arrow that arcs over them. */
export const LOGO_FENCE_PATH =
  "M22 82V60l7-8 7 8v22zM43 82V56l7-8 7 8v26zM64 82V60l7-8 7 8v22zM17 67h66v6H17z";
export const LOGO_ARROW_PATH = "M22 40C32 17 66 15 77 38M65 36l13 4 3-13";
