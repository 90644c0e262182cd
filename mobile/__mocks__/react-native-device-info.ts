export const getVersion = () => '9.8.7';
