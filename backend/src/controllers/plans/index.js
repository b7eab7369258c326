export const PLANS_CONTROLLERS = { public: [], member: [] };
