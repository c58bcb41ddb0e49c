use std::io::{self, Write};

use actix_web::web::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use irongall_pack::{ContentPack, Event, Prompt, Tier};

use super::queries::PackRevision;

/// One version in the form that requests need, so that none of them serializes or compresses it.
pub struct PreparedPack {
    pub revision: PackRevision,
    pub prompts: Vec<Prompt>,
    pub events: Vec<Event>,
    free_body: EncodedBody,
    premium_body: EncodedBody,
}

pub struct EncodedBody {
    pub json: Bytes,
    pub gzip: Bytes,
}

impl PreparedPack {
    /// Compresses the whole library, so it must run on a blocking thread.
    pub fn new(pack: ContentPack) -> io::Result<Self> {
        Ok(Self {
            free_body: encode_body(&pack.filter_for_tier(Tier::Free))?,
            premium_body: encode_body(&pack.filter_for_tier(Tier::Premium))?,
            revision: PackRevision {
                version: pack.version,
                news: pack.news,
            },
            prompts: pack.prompts,
            events: pack.events,
        })
    }

    pub fn get_body(&self, tier: Tier) -> &EncodedBody {
        match tier {
            Tier::Free => &self.free_body,
            Tier::Premium => &self.premium_body,
        }
    }
}

fn encode_body(pack: &ContentPack) -> io::Result<EncodedBody> {
    let json = serde_json::to_vec(pack)?;
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(&json)?;
    Ok(EncodedBody {
        json: json.into(),
        gzip: encoder.finish()?.into(),
    })
}
