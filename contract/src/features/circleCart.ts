import { object, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  createListSchema,
  createTextField,
  idField,
  stringField,
  timestampField,
} from '../core/fields';
import { limits } from '../limits';
import { profileSchema } from './accounts';
import { photoStateField } from './photos';

export const cartNoteField = createTextField({
  label: 'A note',
  maxLength: limits.cartNoteLength,
  refusesAbuse: true,
});

const cartItemSchema = object({
  id: idField,
  circleId: idField,
  addedBy: idField,
  author: profileSchema.required(),
  /** For `createAsk` with this circle as the audience. */
  photoId: idField,
  photoUrl: stringField,
  /** Only its author sees an item whose photo is not approved. */
  photoState: photoStateField,
  note: stringField.nullable(),
  createdAt: timestampField,
});
export type CartItem = InferType<typeof cartItemSchema>;

export const cartEndpoints = {
  addCartItem: {
    method: 'POST',
    path: '/circles/:circleId/cart',
    summary: "Add one of the user's photos to the cart, where it shows once it passes screening",
    access: 'member',
    rateLimit: limitPerHour(200),
    input: object({
      circleId: idField,
      id: idField,
      photoId: idField,
      note: cartNoteField.nullable(),
    }),
    output: cartItemSchema,
  },
  listCartItems: {
    method: 'GET',
    path: '/circles/:circleId/cart',
    summary: "A circle's whole cart, newest first",
    access: 'member',
    resource: 'cart',
    input: object({ circleId: idField }),
    output: createListSchema(cartItemSchema),
  },
  removeCartItem: {
    method: 'DELETE',
    path: '/circles/:circleId/cart/:itemId',
    summary: "Remove a cart item, as whoever added it or the circle's owner",
    access: 'member',
    input: object({ circleId: idField, itemId: idField }),
  },
} satisfies EndpointGroup;

export const cartErrors = {
  not_cart_item_author: {
    status: 403,
    message: "Only the person who added this, or the circle's owner, can remove it.",
  },
  cart_full: {
    status: 409,
    message: `The cart is full (${limits.cartItems}). Remove something first.`,
  },
} satisfies ErrorGroup;
