/** Runs in the page. Fills `container` with one figure per `{ url, caption }`. */
exports.renderFigures = async (container, figures) => {
  container.replaceChildren(
    ...figures.map(({ url, caption }) => {
      const figure = document.createElement('figure');
      figure.innerHTML = `<img src="${url}"><figcaption></figcaption>`;
      figure.lastChild.textContent = caption;
      return figure;
    }),
  );
  await Promise.all([...document.images].map((image) => image.decode()));
};
