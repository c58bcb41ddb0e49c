//! Response bodies of `/curator/*`, shared by the server and the command line.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::items::NewsItem;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PublishResponse {
    /// The current version after the request.
    pub version: i32,
    /// False when the upload equalled the current version, so none was created.
    pub created: bool,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PackVersion {
    pub version: i32,
    pub published_at: DateTime<Utc>,
    /// The earlier version that this one is a copy of.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub restored_from: Option<i32>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct CuratorNewsItem {
    #[serde(flatten)]
    pub item: NewsItem,
    pub hidden: bool,
}
