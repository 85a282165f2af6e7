import { useColorScheme } from "react-native";

import { type MapPalette, mapPalette } from "./map-look";

export const useMapPalette = (): MapPalette => mapPalette(useColorScheme() === "dark");
