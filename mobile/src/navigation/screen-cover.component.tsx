// A phone takes a covered screen out of reach by itself.
export { Fragment as ScreenCover } from "react";
