const NEW_EXHIBITOR = {
  logoUrl: null,
  name: '',
  stand: '',
  description: '',
  products: [],
  categoryIds: [],
  staff: [],
};

/** Returns the form values of `exhibitor`. Products are one text, with a product per line. */
export function getExhibitorFormValues(exhibitor = NEW_EXHIBITOR) {
  const { logoUrl, name, stand, description, categoryIds, staff } = exhibitor;
  const products = exhibitor.products.join('\n');
  return { logoUrl, name, stand, description, products, categoryIds, staff };
}

export function splitProducts(text) {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

function buildRequestBody({ products, staff, ...values }) {
  return {
    ...values,
    products: splitProducts(products),
    staffIds: staff.map(person => person.id),
  };
}

/** Returns only the request fields that differ, so a colleague's edit of another field survives. */
export function getExhibitorChanges(values, initialValues) {
  const initialBody = buildRequestBody(initialValues);
  return Object.fromEntries(
    Object.entries(buildRequestBody(values)).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialBody[name]),
    ),
  );
}
