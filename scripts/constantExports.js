/** An ESLint rule. The web build copies an export's value once, so its importers would never see a new one. */
export const constantExports = {
  meta: { messages: { reassigned: '{{name}} is exported, so it must never be reassigned.' } },
  create: (context) => ({
    ExportNamedDeclaration(node) {
      if (node.source) return;
      const { sourceCode } = context;
      const { set } = sourceCode.getScope(node);
      const exported = node.declaration
        ? sourceCode.getDeclaredVariables(node.declaration).filter((variable) => set.get(variable.name) === variable)
        : node.specifiers.map(({ local }) => set.get(local.name));
      for (const { name, references } of exported) {
        for (const { identifier } of references.filter((reference) => reference.isWrite() && !reference.init))
          context.report({ node: identifier, messageId: 'reassigned', data: { name } });
      }
    },
  }),
};
