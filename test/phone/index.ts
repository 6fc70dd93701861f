export { screen, within } from "@testing-library/react-native/pure";
export * from "./actions";
export * from "./app";
export { device } from "./device";
export * from "./flows";
export * from "./network";
export * from "./notifications";
export * from "./photos";
export * from "./server";
