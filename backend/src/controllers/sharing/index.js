import { addShareRoutes } from "./shareController.js";

export const SHARING_CONTROLLERS = { public: [], member: [addShareRoutes] };
