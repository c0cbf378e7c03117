// Stands for the stack's card shadow on the web, where cards do not slide. The real one loads a colour library.
export const getShadowStyle = () => ({});
