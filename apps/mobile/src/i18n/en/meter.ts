export const meter = {}
