export const MyTechniques = () => null;
