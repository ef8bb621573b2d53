export const SecurityLevel = {NONE: 0, SECRET: 1};

export const getEnrolledLevelAsync = jest.fn();
export const authenticateAsync = jest.fn();
