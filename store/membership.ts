import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { isVip, type Entitlement, type Membership } from './model/entitlement';

const initialState: Membership = { entitlement: null, seenAt: new Date(0).toISOString() };

export const membershipSlice = createSlice({
  name: 'membership',
  initialState,
  reducers: {
    clockRead(membership, { payload: now }: PayloadAction<string>) {
      if (now > membership.seenAt) membership.seenAt = now;
    },
    entitlementVerified: (_, { payload }: PayloadAction<Entitlement>) => ({
      entitlement: payload,
      seenAt: payload.lastVerifiedAt,
    }),
  },
});

export const { clockRead, entitlementVerified } = membershipSlice.actions;

/** The one place that decides who is a member. */
export const selectIsVip = (state: RootState): boolean => isVip(state.membership);
