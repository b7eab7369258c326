export const ASSISTANT_CONTROLLERS = { public: [], member: [] };
