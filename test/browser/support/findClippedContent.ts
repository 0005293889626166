import type { Page } from '@playwright/test';

/**
 * Returns the texts and controls that an ancestor or the viewport clips. Content that scrolls into view does not
 * count, nor does an ellipsis inside a button, which opens the full text.
 */
export const findClippedContent = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const CONTROL_SELECTOR = 'button, input, textarea, [role=radio], [role=checkbox], [role=slider], [role=tab]';

    const isClipped = (rect: DOMRect, container: Element) => {
      // A glyph box is taller than its line, so only the vertical center is compared.
      const centerY = (rect.top + rect.bottom) / 2;
      let isScrollableY = false;
      for (let ancestor = container; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(ancestor);
        const bounds = ancestor.getBoundingClientRect();
        if (overflowX === 'auto' || (textOverflow === 'ellipsis' && ancestor.closest('button'))) return false;
        isScrollableY ||= overflowY === 'auto';
        const isOutsideX = rect.left < bounds.left - TOLERANCE_PX || rect.right > bounds.right + TOLERANCE_PX;
        const isOutsideY = centerY < bounds.top || centerY > bounds.bottom;
        if (overflowX === 'hidden' && (isOutsideX || (isOutsideY && !isScrollableY))) return true;
      }
      return rect.left < -TOLERANCE_PX || rect.right > innerWidth + TOLERANCE_PX;
    };

    // Measures each word, because the space at the end of a line may extend past the edge.
    const hasClippedWord = (textNode: Node) =>
      [...textNode.textContent.matchAll(/\S+/g)].some((word) => {
        const range = new Range();
        range.setStart(textNode, word.index);
        range.setEnd(textNode, word.index + word[0].length);
        return [...range.getClientRects()].some((rect) => isClipped(rect, textNode.parentElement));
      });

    const elements = [...document.body.querySelectorAll('*')].filter((element) => element.checkVisibility());
    const clippedTexts = elements
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && hasClippedWord(node));
    const clippedControls = elements.filter(
      (element) =>
        element.matches(CONTROL_SELECTOR) && isClipped(element.getBoundingClientRect(), element.parentElement)
    );
    return [
      ...clippedTexts.map((node) => `text: ${node.textContent}`),
      ...clippedControls.map((element) => `control: ${element.ariaLabel ?? element.textContent}`)
    ];
  });
