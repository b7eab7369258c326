import { createContext } from "react";
import { LIGHT_PALETTE } from "../constants/palettes";

export const PaletteContext = createContext(LIGHT_PALETTE);
