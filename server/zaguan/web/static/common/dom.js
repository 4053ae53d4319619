/**
 * Returns the first descendant of `root` that matches `selector`.
 *
 * @template {Element} ElementType
 * @param {ParentNode} root
 * @param {string} selector
 * @param {new () => ElementType} elementType
 * @returns {ElementType}
 * @throws {TypeError} If no element of `elementType` matches.
 */
export function getElement(root, selector, elementType) {
  const element = root.querySelector(selector);
  if (!(element instanceof elementType)) {
    throw new TypeError(`selector "${selector}" matches no ${elementType.name}`);
  }
  return element;
}
