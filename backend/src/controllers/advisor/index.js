export const ADVISOR_CONTROLLERS = { public: [], member: [] };
