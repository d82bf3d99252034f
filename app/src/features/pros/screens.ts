export const proScreens = {};
