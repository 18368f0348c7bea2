import { pickChangedFields } from './pickChangedFields';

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

/** Returns the request fields in which `values` differ from `initialValues`. */
export function getExhibitorChanges(values, initialValues) {
  return pickChangedFields(
    buildRequestBody(initialValues),
    buildRequestBody(values),
  );
}
