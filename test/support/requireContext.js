/** A Babel plugin that gives Jest what Metro has built in: `require.context`. */
module.exports = ({ template }) => ({
  visitor: {
    MemberExpression(path) {
      if (!path.matchesPattern('require.context')) return;
      path.replaceWith(
        template.expression.ast`require('expo-router/testing-library').getMockContext`,
      );
    },
  },
});
