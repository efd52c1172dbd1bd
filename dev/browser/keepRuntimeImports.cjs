/**
 * A Babel plugin. onnxruntime-web marks an `import(url)` for bundlers to skip, in a spelling that
 * Metro does not recognise, and Metro then refuses the file. This adds Metro's own comment.
 */
module.exports = function keepRuntimeImports() {
  return {
    visitor: {
      Import({ parentPath }, { filename }) {
        if (!filename.includes("onnxruntime-web")) return;
        parentPath.get("arguments.0").addComment("leading", " @metro-ignore ");
      },
    },
  };
};
