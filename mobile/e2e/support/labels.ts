export const labelOf = (page, title) =>
  page
    .getByTestId('label')
    .getByRole('button', { name: new RegExp(`^${title}, `) });

export async function centreOf(label) {
  const box = await label.boundingBox();
  return box && box.x + box.width / 2;
}

/** The text of each label on screen that touches another. */
export const overlappingLabels = page =>
  page.getByTestId('label').evaluateAll(views => {
    const drawn = views
      .filter(view => view.checkVisibility())
      .map(view => ({
        text: view.textContent,
        ...view.getBoundingClientRect().toJSON(),
      }));
    return drawn
      .filter(a =>
        drawn.some(
          b =>
            a !== b &&
            a.left < b.right &&
            b.left < a.right &&
            a.top < b.bottom &&
            b.top < a.bottom,
        ),
      )
      .map(({ text }) => text);
  });
