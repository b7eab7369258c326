export const SHARING_CONTROLLERS = { public: [], member: [] };
