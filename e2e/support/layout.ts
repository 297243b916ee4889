/**
 * Runs in the page. Names the text that is cut off or overlaps other text, and the controls that
 * are too small for a thumb.
 */
export function findLayoutFaults(): string[] {
  const root = document.querySelector("[role=dialog]") ?? document.body;
  const faults: string[] = [];
  const isShown = (element: Element): boolean =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");

  // Each line of text, cut to the part that its scrolling parents show.
  const lines: {
    text: string;
    node: Node;
    box: Record<"left" | "right" | "top" | "bottom", number>;
  }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.nodeValue?.trim();
    if (!text || !node.parentElement || !isShown(node.parentElement)) continue;
    const range = document.createRange();
    range.selectNodeContents(node);
    for (const { left, right, top, bottom } of range.getClientRects()) {
      // A line's box is taller than its letters.
      const slack = (bottom - top) / 5;
      const box = { left, right, top: top + slack, bottom: bottom - slack };
      let scrolls = false;
      for (let parent: Element | null = node.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === "visible") continue;
        const edge = parent.getBoundingClientRect();
        scrolls ||= overflowY === "auto";
        const cutAcross = left < edge.left - 1 || right > edge.right + 1;
        const cutDown = !scrolls && (box.top < edge.top || box.bottom > edge.bottom);
        if (cutAcross || cutDown) faults.push(`clipped: ${text}`);
        box.top = Math.max(box.top, edge.top);
        box.bottom = Math.min(box.bottom, edge.bottom);
      }
      if (box.bottom > box.top) lines.push({ text, node, box });
    }
  }

  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (a.node !== b.node && across > 1 && down > 1)
        faults.push(`overlap: ${a.text} / ${b.text}`);
    }
  }

  const ruler = document.createElement("canvas").getContext("2d") as CanvasRenderingContext2D;
  for (const field of [...root.querySelectorAll("input")].filter(isShown)) {
    const { font, paddingLeft } = getComputedStyle(field);
    ruler.font = font;
    const room = field.clientWidth - 2 * Number.parseFloat(paddingLeft);
    if (ruler.measureText(field.placeholder).width > room)
      faults.push(`clipped: ${field.placeholder}`);
  }

  const controls = "button, input, textarea, [role=radio], [role=switch], [role=tab]";
  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5)
      faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...new Set(faults)];
}
